export { CharacterSwitcher } from './CharacterSwitcher';
export { CombinedScreen } from './CombinedScreen';
export { goTo } from './destinations';
export { NotFoundScreen } from './NotFoundScreen';
export { OwnerChip } from './OwnerChip';
export { NoCharacters, ReadState } from './ReadState';
export { Screen } from './Screen';
export { Split, useDetailParam } from './Split';
export { toastFailure } from './toastFailure';
