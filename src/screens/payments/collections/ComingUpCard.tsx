const ComingUpCard = (_props: { onlyWhenNear?: boolean }) => null;

export default ComingUpCard;
