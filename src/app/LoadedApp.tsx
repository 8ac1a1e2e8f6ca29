import { useMemo } from 'react';
import OverlayHost from '../components/overlays/OverlayHost';
import { useReducedMotion } from '../hooks/useReducedMotion';
import RootNavigator from '../navigation/RootNavigator';
import WelcomeScreen from '../screens/launch/WelcomeScreen';
import LocalizationProvider from '../store/LocalizationProvider';
import { ReducedMotionContext } from '../store/MotionContext';
import { NowContext } from '../store/NowContext';
import { usePreferences, useServiceContext } from '../store/ServicesContext';
import { useLifecycle } from './useLifecycle';

export default function LoadedApp() {
  const { device } = useServiceContext().dependencies;
  const { language, areAmountsHidden, disclaimerAcceptedAt } = usePreferences();
  const isMotionReduced = useReducedMotion();
  const now = useLifecycle();
  // The same element on every render keeps the minute tick from re-rendering the navigator.
  const screens = useMemo(
    () => (
      <OverlayHost>
        {disclaimerAcceptedAt === null ? <WelcomeScreen /> : <RootNavigator />}
      </OverlayHost>
    ),
    [disclaimerAcceptedAt],
  );
  return (
    <LocalizationProvider
      device={device}
      chosenLanguage={language}
      areAmountsHidden={areAmountsHidden}
    >
      <ReducedMotionContext value={isMotionReduced}>
        <NowContext value={now}>{screens}</NowContext>
      </ReducedMotionContext>
    </LocalizationProvider>
  );
}
