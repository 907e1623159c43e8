import * as quickRepeat from '../../../domain/quickRepeat/api';
import { api, call } from './api';

const invalidatesTags = ['QuickRepeats'] as const;

export const {
  useListQuickRepeatsQuery,
  useSaveQuickRepeatMutation,
  useRenameQuickRepeatMutation,
  useDeleteQuickRepeatMutation,
} = api.enhanceEndpoints({ addTagTypes: invalidatesTags }).injectEndpoints({
  endpoints: build => ({
    listQuickRepeats: build.query({
      ...call(quickRepeat.listQuickRepeats, { keep: true }),
      providesTags: ['QuickRepeats', 'Money'],
    }),
    saveQuickRepeat: build.mutation({
      ...call(quickRepeat.saveQuickRepeat),
      invalidatesTags,
    }),
    renameQuickRepeat: build.mutation({
      ...call(quickRepeat.renameQuickRepeat),
      invalidatesTags,
    }),
    deleteQuickRepeat: build.mutation({
      ...call(quickRepeat.deleteQuickRepeat),
      invalidatesTags,
    }),
  }),
});
