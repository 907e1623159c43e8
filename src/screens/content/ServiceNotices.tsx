const ServiceNotices = () => null;

export default ServiceNotices;
