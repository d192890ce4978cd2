export { FollowThroughScreen } from './follow-through-screen';
