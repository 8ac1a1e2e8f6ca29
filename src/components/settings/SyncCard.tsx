import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ActivityIndicator } from 'react-native';
import { describeAge } from '../../i18n/describeAge';
import { useLocalizer } from '../../store/FormatterContext';
import { useNow } from '../../store/NowContext';
import { useSettings, useSyncController, useSyncStatus } from '../../store/ServicesContext';
import { colors } from '../../theme';
import Banner from '../common/Banner';
import Caption from '../common/Caption';
import LinkButton from '../common/LinkButton';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Toggle from '../common/Toggle';
import { useDialogs } from '../overlays/useDialogs';
import { isSyncBlocked } from './syncPresentation';

export default function SyncCard() {
  const { t } = useLocalizer();
  const now = useNow();
  const controller = useSyncController();
  const status = useSyncStatus();
  const { syncEnabled, lastSyncAt } = useSettings();
  const { reportResult } = useDialogs();
  const { phase, invalidCount, newerFormatCount } = status;
  const isBlocked = isSyncBlocked(status);
  const needsAnswer = phase === 'accountChanged' || phase === 'dataRemoved';
  const age =
    phase === 'upToDate' && lastSyncAt
      ? ` · ${describeAge(t, new Date(lastSyncAt), now, true)}`
      : '';
  const setEnabled = (isOn: boolean) =>
    (isOn ? controller.enable() : controller.disable()).then(reportResult);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={isBlocked ? CloudAlert : phase === 'offline' ? CloudOff : Cloud}
          title={t('sync.title')}
          subtitle={
            <Caption color={isBlocked ? 'caution' : 'textSecondary'}>
              {t(`sync.phases.${phase}`) + age}
            </Caption>
          }
          trailing={<Toggle label={t('sync.title')} isOn={syncEnabled} onChange={setEnabled} />}
        />
        {syncEnabled && !needsAnswer && (
          <ListRow
            icon={RefreshCw}
            title={t(phase === 'failed' ? 'common.retry' : 'sync.now')}
            trailing={phase === 'syncing' && <ActivityIndicator color={colors.accent} />}
            onPress={controller.syncNow}
          />
        )}
      </RowGroup>
      {isBlocked && (
        <Banner
          message={t(`sync.advice.${status.phase}`)}
          actions={
            needsAnswer && (
              <>
                <LinkButton
                  color="textPrimary"
                  label={t('sync.upload')}
                  onPress={() => controller.confirmUpload().then(reportResult)}
                />
                <LinkButton
                  color="textSecondary"
                  label={t('sync.turnOff')}
                  onPress={() => setEnabled(false)}
                />
              </>
            )
          }
        />
      )}
      {syncEnabled && newerFormatCount > 0 && (
        <Banner message={t('sync.newerFormat', { count: newerFormatCount })} />
      )}
      {syncEnabled && invalidCount > 0 && (
        <Banner message={t('sync.invalid', { count: invalidCount })} />
      )}
    </>
  );
}
