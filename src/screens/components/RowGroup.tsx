import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import Card from './Card';
import Divider from './Divider';
import { ROW_INSET } from './ListRow';

const RowGroup = ({ children }: { children: ReactNode }) => (
  <Card padded={false} gap={0}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={ROW_INSET} />}
          {row}
        </Fragment>
      ))}
  </Card>
);

export default RowGroup;
