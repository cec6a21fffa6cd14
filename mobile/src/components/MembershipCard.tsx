import type { MembershipSummary } from '@gym/contract/memberships';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useGetGymQuery } from '../api/gymApi';
import { formatDate } from '../format';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { useTheme, type ColorName } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';

const STATUS_TITLES: Record<MembershipSummary['status'], string> = {
  active: 'Active',
  expiring: 'Ends soon',
  expired: 'Expired',
  frozen: 'Frozen',
  none: 'No plan',
};
const LANE_RADII = [50, 74, 98, 122, 146];

function TrackLanes({ color }: { color: string }): ReactNode {
  return (
    <Svg width={180} height={200} style={styles.lanes}>
      {LANE_RADII.map((radius) => (
        <Circle
          key={radius}
          cx={156}
          cy={44}
          r={radius}
          fill="none"
          stroke={color}
          strokeOpacity={0.09}
          strokeWidth={11}
        />
      ))}
    </Svg>
  );
}

function Figure({ label, value, color }: { label: string; value: string; color: ColorName }): ReactNode {
  return (
    <View>
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Text variant="section" color={color}>
        {value}
      </Text>
    </View>
  );
}

/** Has the accent while the membership admits its holder. */
export function MembershipCard({
  membership,
  memberNumber,
}: {
  membership: MembershipSummary;
  memberNumber: string;
}): ReactNode {
  const { colors } = useTheme();
  const gymName = useGetGymQuery().data?.name;
  const { status, planName, endsOn, frozenUntil, creditCount } = membership;
  const isValid = status === 'active' || status === 'expiring';
  const color = isValid ? 'ink' : 'text';
  const title = planName ?? 'No membership';
  const endLabel = status === 'expired' ? 'Ended' : 'Ends';
  const numberText = [gymName, `No.\u00A0${memberNumber}`].filter(Boolean).join(' · ');

  return (
    <View accessible style={[styles.card, { backgroundColor: isValid ? colors.accent : colors.surfaceElevated }]}>
      <TrackLanes color={colors[color]} />
      <View style={styles.header}>
        <Text variant="label" color={color} style={styles.number}>
          {numberText}
        </Text>
        <Tag title={STATUS_TITLES[status]} tone={status === 'expired' ? 'danger' : 'ink'} />
      </View>
      <Text variant="title" color={color}>
        {title}
      </Text>
      <View style={styles.figures}>
        {frozenUntil ? <Figure label="Frozen until" value={formatDate(frozenUntil, 'd MMM')} color={color} /> : null}
        {endsOn ? <Figure label={endLabel} value={formatDate(endsOn)} color={color} /> : null}
        <Figure label="Credits" value={String(creditCount)} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, padding: spacing.gutter, gap: spacing.md, overflow: 'hidden' },
  lanes: { position: 'absolute', top: 0, right: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    rowGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
