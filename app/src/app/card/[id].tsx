export { EditCardScreen as default } from '../../features/card/EditCardScreen';
