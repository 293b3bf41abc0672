import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmSheet } from '../components/ConfirmSheet';

/** Asks before a form with changes is left. Render `discardSheet`, and call `allowRemoval` after saving. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isRemovalAllowed.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    allowRemoval: () => {
      isRemovalAllowed.current = true;
    },
    discardSheet: blockedAction && (
      <ConfirmSheet
        title="Discard changes?"
        message="What you changed here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={handleDiscard}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
