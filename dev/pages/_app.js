import Site from '../../pages/_app';

export default Site;
