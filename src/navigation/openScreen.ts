import { StackActions } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import { showToast } from '@/design-system';
import { useCurrentRole } from '@/hooks/useSession';
import { useSwitchRole } from '@/hooks/useSwitchRole';
import { i18n } from '@/shared/i18n';
import type { Role } from '@/shared/redux/sessionSlice';

import { navigationRef } from './navigationRef';
import { TAB_ICONS } from './tabs';
import type { RootStackParamList, TabParamList } from './types';

type RouteParams = RootStackParamList & TabParamList;

/** A stack route or a tab, and the role to switch to before opening it. */
export type ScreenTarget = {
  [Name in keyof RouteParams]: { name: Name; role?: Role } & (undefined extends RouteParams[Name]
    ? { params?: RouteParams[Name] }
    : { params: RouteParams[Name] });
}[keyof RouteParams];

let pendingTarget: ScreenTarget | undefined;
let notifyNavigator: (() => void) | undefined;

function setPendingTarget(target: ScreenTarget | undefined): void {
  pendingTarget = target;
  notifyNavigator?.();
}

function subscribeNavigator(listener: () => void): () => void {
  notifyNavigator = listener;
  return () => {
    notifyNavigator = undefined;
  };
}

/**
 * Opens `target` from anywhere, including outside React. Until the user has signed in and the
 * navigator is ready, the latest target is held.
 */
export function openScreen(target: ScreenTarget): void {
  setPendingTarget(target);
}

function navigateToTarget({ name, params }: ScreenTarget): void {
  const currentRoute = navigationRef.getCurrentRoute();
  if (name === 'Tabs') {
    navigationRef.dispatch(StackActions.popTo('Tabs', params));
  } else if (name in TAB_ICONS) {
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen: name, params }));
  } else if (currentRoute?.name !== name || !shallowEqual(currentRoute.params, params)) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** Executes `openScreen` calls. Mount it after the navigator, while the user is signed in. */
export function PendingScreenOpener(): null {
  const target = useSyncExternalStore(subscribeNavigator, () => pendingTarget);
  const currentRole = useCurrentRole();
  const switchRole = useSwitchRole();

  useEffect(() => {
    if (target?.role && target.role !== currentRole) {
      // The effect runs again once the navigator has rendered the new role.
      switchRole(target.role);
      showToast(i18n.t('switchedToRole', { role: i18n.t(`roles.${target.role}`) }));
    } else if (target) {
      setPendingTarget(undefined);
      navigateToTarget(target);
    }
  }, [currentRole, switchRole, target]);

  return null;
}
