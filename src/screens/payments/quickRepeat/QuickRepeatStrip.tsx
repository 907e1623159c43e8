const QuickRepeatStrip = () => null;

export default QuickRepeatStrip;
