import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';

/** Calls `onAction(payload)` for each action of `actionCreator` while the component is mounted. */
export function useActionListener(actionCreator, onAction) {
  const dispatch = useDispatch();
  const handleAction = useEffectEvent(onAction);

  useEffect(
    () => dispatch(addListener({ actionCreator, effect: action => handleAction(action.payload) })),
    [actionCreator, dispatch],
  );
}
