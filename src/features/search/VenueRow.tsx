export { VenueListRow as VenueRow } from './VenueListRow';
