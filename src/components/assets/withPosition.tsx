import type { ComponentType } from 'react';
import type { Portfolio } from '../../domain/portfolio';
import { findPosition, type Position } from '../../domain/positions';
import { usePortfolio } from '../../store/ServicesContext';
import MissingRecordPage from '../common/MissingRecordPage';

export type PositionProps = { portfolio: Portfolio; position: Position };

/** Passes a screen the position of its route's `assetId`, or shows that the asset is gone. */
export function withPosition<Props extends { route: { params: { assetId: string } } }>(
  Screen: ComponentType<Props & PositionProps>,
) {
  return function PositionScreen(props: Props) {
    const portfolio = usePortfolio();
    const position = findPosition(portfolio, props.route.params.assetId);
    return position ? (
      <Screen {...props} portfolio={portfolio} position={position} />
    ) : (
      <MissingRecordPage />
    );
  };
}
