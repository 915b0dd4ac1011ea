import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import {
  getRankingExclusion,
  MAX_RANKED_DISTANCE_PER_MINUTE_M,
  MIN_RANKED_DURATION_SEC,
} from '@domain/ranking';
import { VISIBILITIES } from '@domain/types';
import {
  AppText,
  Banner,
  ConfirmSheet,
  ListRow,
  OptionSheet,
  RowGroup,
  SwitchRow,
} from '@ui/shared/components';
import { useIsLargeText } from '@ui/shared/hooks/useIsLargeText';

import type { ReadyMatchDetail } from '../../hooks/useMatchDetailModel';
import { useMatchText } from '../../hooks/useMatchText';
import { joinDetails } from '../../metricFormat';
import { SYNC_STATE_ICONS } from '../../syncStateIcons';

const VISIBILITY_ICONS = { private: 'lock-outline', team: 'account-group-outline' } as const;

/** The settings of a match, and their consequences for backup and rankings. */
export function MatchOptions({
  match,
  hasAccount,
  hasUnsentPrivateChange,
  updateMatch,
  retryBackup,
  deletion,
}: ReadyMatchDetail): ReactElement {
  const t = useMatchText();
  const isLargeText = useIsLargeText();
  const visibilityLabel = t(`common:visibility.${match.visibility}`);
  const navigation = useNavigation();
  const [isPickingVisibility, setIsPickingVisibility] = useState(false);
  const params = { matchId: match.id };
  const exclusion = getRankingExclusion(match);
  const syncIcon = SYNC_STATE_ICONS[match.syncState];
  const hasFailed = match.syncState === 'failed';
  return (
    <>
      {exclusion !== null && exclusion !== 'private' && (
        <Banner
          tone="neutral"
          icon="trophy-broken"
          title={t('ranking.title')}
          body={t(`ranking.${exclusion}`, {
            minutes: MIN_RANKED_DURATION_SEC / 60,
            metres: MAX_RANKED_DISTANCE_PER_MINUTE_M,
          })}
        />
      )}
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title={t('edit.title')}
          onPress={() => navigation.navigate('EditMatch', params)}
        />
        <ListRow
          icon="content-cut"
          title={t('trim.title')}
          value={match.trim ? t('trim.trimmed') : undefined}
          onPress={() => navigation.navigate('TrimMatch', params)}
        />
        <SwitchRow
          icon="home-roof"
          title={t('options.indoor')}
          isOn={match.indoor}
          onChange={indoor => void updateMatch({ indoor })}
        />
        <ListRow
          icon="eye-outline"
          title={t('options.visibility')}
          subtitle={joinDetails(
            isLargeText && visibilityLabel,
            hasAccount && exclusion === 'private' && t('ranking.private'),
          )}
          value={isLargeText ? undefined : visibilityLabel}
          onPress={() => setIsPickingVisibility(true)}
        />
        {hasAccount && (
          <ListRow
            icon={syncIcon.name}
            iconColor={hasFailed ? 'warning' : 'accent'}
            title={t(`syncState.${match.syncState}`)}
            subtitle={hasFailed ? t('options.retryBackup') : undefined}
            hasChevron={false}
            onPress={hasFailed ? retryBackup : undefined}
          />
        )}
      </RowGroup>
      {hasUnsentPrivateChange && (
        <Banner
          icon="eye-outline"
          title={t('options.stillVisibleTitle')}
          body={t('options.stillVisibleBody')}
        />
      )}
      <RowGroup>
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('delete.action')}
          onPress={deletion.request}
        />
      </RowGroup>
      <OptionSheet
        isVisible={isPickingVisibility}
        title={t('options.visibility')}
        options={VISIBILITIES.map(value => ({
          value,
          icon: VISIBILITY_ICONS[value],
          label: t(`common:visibility.${value}`),
          description: t(`common:visibility.${value}Description`),
        }))}
        value={match.visibility}
        onChange={visibility => void updateMatch({ visibility })}
        onClose={() => setIsPickingVisibility(false)}
      >
        {!hasAccount && (
          <AppText variant="caption" color="secondary">
            {t('options.visibilitySignedOut')}
          </AppText>
        )}
      </OptionSheet>
      <ConfirmSheet
        title={t('delete.title')}
        body={t(match.ownerId === null ? 'delete.body' : 'delete.bodyWithBackup')}
        confirmLabel={t('delete.confirm')}
        {...deletion.sheetProps}
      />
    </>
  );
}
