import type { Promotion } from '@gym/contract/promotions';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetPromotionsInfiniteQuery } from '../../api/promotionApi';
import { PagedList } from '../../components/PagedList';
import { formatCount, formatDayAndTime } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { EmptyState } from '../../ui/EmptyState';
import { Row, RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

function PromotionRow({ promotion }: { promotion: Promotion }): ReactNode {
  const { today } = useGymNow();

  return (
    <View accessible style={styles.row}>
      <Text variant="name">{promotion.title}</Text>
      <Text>{promotion.body}</Text>
      <Text variant="detail" color="textSecondary">
        {formatDayAndTime(promotion.createdAt, today)} · {promotion.authorFirstName} · pushed to{' '}
        {formatCount(promotion.pushRecipientCount, 'member')}
      </Text>
    </View>
  );
}

function ComposeLinks(): ReactNode {
  return (
    <View style={styles.header}>
      <RowGroup>
        <Row
          icon={Newspaper}
          title="Post news"
          subtitle="Pinned at the top of every feed"
          onPress={() => router.push('/compose?isNews=true')}
        />
        <Row
          icon={Megaphone}
          title="Send a promotion"
          subtitle="A push to the members who opted in"
          onPress={() => router.push('/desk/promotions/new')}
        />
      </RowGroup>
      <Section title="Sent promotions" />
    </View>
  );
}

export function PromotionsScreen(): ReactNode {
  const query = useGetPromotionsInfiniteQuery();

  return (
    <Screen title="News and promotions">
      <PagedList
        query={query}
        skeleton={<SkeletonRows leading="none" />}
        header={<ComposeLinks />}
        renderItem={(promotion) => <PromotionRow promotion={promotion} />}
        empty={
          <EmptyState
            artworkName="shop-class-pack"
            title="None sent yet"
            message="Tell members about an offer with Send a promotion."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  row: { gap: spacing.xs, paddingVertical: spacing.md },
});
