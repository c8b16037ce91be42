export { FavouriteButton } from './components/FavouriteButton';
