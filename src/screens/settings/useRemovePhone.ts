import { toFailure } from '../../helper/failure';
import { useErrorText } from '../../helper/useErrorText';
import { useRemoveEnrolledPhoneMutation } from '../../store/api/settings';
import { endEnrolment } from '../../store/enrolment';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEnrolledDeviceId } from '../../store/reducers';
import { showToast } from '../components/toast';

export function useRemovePhone() {
  const dispatch = useAppDispatch();
  const errorText = useErrorText();
  const thisPhoneId = useAppSelector(selectEnrolledDeviceId);
  const [send, { isLoading }] = useRemoveEnrolledPhoneMutation();

  async function removePhone(id: string, doneText: string) {
    const { error } = await send({ params: { id } });
    // A phone that was removed elsewhere is just as gone.
    if (error && toFailure(error).code !== 'notFound') {
      showToast(errorText(error), 'error');
      return;
    }
    if (id === thisPhoneId) await dispatch(endEnrolment());
    showToast(doneText, 'success');
  }

  return { removePhone, removing: isLoading };
}
