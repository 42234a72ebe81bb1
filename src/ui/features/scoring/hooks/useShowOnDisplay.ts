import { selectIsControllerPaired } from '@state/link/controller/controllerSlice';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useAppNavigation } from '@ui/shared/navigation/routes';
import { useEnterRole } from '@ui/shared/navigation/useEnterRole';

import { useScoringActions } from './useScoringActions';

/** Returns a function that makes this device the controller of its Single device match. */
export function useShowOnDisplay(): () => void {
  const navigation = useAppNavigation();
  const enterRole = useEnterRole();
  const isPaired = useAppSelector(selectIsControllerPaired);
  const { applyAndCloseSheet } = useScoringActions();
  return () => {
    applyAndCloseSheet({ type: 'showOnDisplay' });
    enterRole('controller');
    if (!isPaired) {
      navigation.navigate('Pair', { purpose: 'managePairing' });
    }
  };
}
