const NewProposalBanner = () => null;

export default NewProposalBanner;
