import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { Portfolio } from '../domain/portfolio';
import { usePortfolio } from '../store/ServicesContext';

/** Follows the portfolio only while the screen is focused, so a hidden tab recalculates nothing. */
export function useFocusedPortfolio(): Portfolio {
  const latest = usePortfolio();
  const [shown, setShown] = useState(latest);
  if (useIsFocused() && shown !== latest) setShown(latest);
  return shown;
}
