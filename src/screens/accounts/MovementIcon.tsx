import type { Movement } from '../../../domain/accounts/movement';
import IconTile from '../components/IconTile';
import { CATEGORY_ICONS } from './categoryIcons';

const MovementIcon = ({
  movement,
  size,
}: {
  movement: Movement;
  size?: number;
}) => (
  <IconTile
    icon={CATEGORY_ICONS[movement.category]}
    tone={
      movement.pending
        ? 'soft'
        : movement.amountCents > 0
          ? 'positive'
          : 'accent'
    }
    size={size}
  />
);

export default MovementIcon;
