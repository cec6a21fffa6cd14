import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { useGetGymQuery } from '../../api/gymApi';
import { formatDayHours, WEEKDAYS } from '../../components/openingHoursText';
import { QueryView } from '../../components/QueryView';
import { Poster } from '../../ui/Poster';
import { Row, RowGroup, RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { radii } from '../../ui/tokens';

const MAP_SEARCH_URL = Platform.OS === 'android' ? 'geo:0,0?q=' : 'https://maps.apple.com/?q=';

export function GymContactScreen(): ReactNode {
  const query = useGetGymQuery();
  const showToast = useShowToast();

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast({ tone: 'error', message: 'No app on this phone can open that.' }));
  }

  return (
    <Screen title="Contact">
      <QueryView query={query} skeleton={<SkeletonRows leading="none" />}>
        {(gym) => (
          <ScrollBody onRefresh={query.refetch}>
            <Poster name="class-generic" style={styles.poster} />
            <Text variant="title" role="heading">
              {gym.name}
            </Text>
            <RowGroup>
              <Row icon={MessageCircle} title="Message reception" onPress={() => router.push('/chats/reception')} />
              {gym.phone ? (
                <Row
                  icon={Phone}
                  title={gym.phone}
                  onPress={() => openUrl(`tel:${gym.phone.replace(/[^\d+]/g, '')}`)}
                />
              ) : null}
              {gym.email ? <Row icon={Mail} title={gym.email} onPress={() => openUrl(`mailto:${gym.email}`)} /> : null}
              {gym.address ? (
                <Row
                  icon={MapPin}
                  title={gym.address}
                  onPress={() => openUrl(MAP_SEARCH_URL + encodeURIComponent(gym.address))}
                />
              ) : null}
            </RowGroup>
            {gym.openingHours.length > 0 && (
              <Section title="Opening hours">
                <RowList>
                  {WEEKDAYS.map(({ dayName, weekday }) => (
                    <Row
                      key={weekday}
                      title={dayName}
                      value={formatDayHours(gym.openingHours.find((day) => day.weekday === weekday))}
                    />
                  ))}
                </RowList>
              </Section>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: { height: 120, borderRadius: radii.hero },
});
