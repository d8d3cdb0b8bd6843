export { NewCardScreen as default } from '../../features/card/NewCardScreen';
