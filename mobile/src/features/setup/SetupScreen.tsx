import type { SetupProgress } from '@gym/contract/settings';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetSetupProgressQuery } from '../../api/settingsApi';
import { QueryView } from '../../components/QueryView';
import { ProgressCard } from '../../ui/ProgressCard';
import { Row, RowGroup, RowList } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Section } from '../../ui/Section';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { getSetupSteps } from './getSetupSteps';

function StepMarker({ stepNumber, isDone }: { stepNumber: number; isDone: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.marker, { backgroundColor: isDone ? colors.accent : colors.surfaceElevated }]}>
      {isDone ? <Check size={18} color={colors.ink} /> : <Text variant="figure">{stepNumber}</Text>}
    </View>
  );
}

function OwnerLinks(): ReactNode {
  return (
    <RowGroup>
      <Row icon={ChartColumn} title="Reports" onPress={() => router.push('/desk/reports')} />
      <Row icon={SlidersHorizontal} title="Rules and limits" onPress={() => router.push('/owner/settings/rules')} />
      <Row icon={ScrollText} title="Audit log" onPress={() => router.push('/owner/audit')} />
    </RowGroup>
  );
}

function SetupChecklist({ progress }: { progress: SetupProgress }): ReactNode {
  const steps = getSetupSteps(progress);
  const doneCount = steps.filter((step) => step.isDone).length;
  const isSetUp = doneCount === steps.length;

  return (
    <>
      <ProgressCard
        label={progress.gymName}
        figure={`${doneCount}/${steps.length}`}
        caption={isSetUp ? 'ready to open' : 'steps done'}
        fraction={doneCount / steps.length}
      />
      {isSetUp && <OwnerLinks />}
      <Section title="Checklist">
        <RowList>
          {steps.map(({ title, path, isDone, purpose, result }, index) => (
            <Row
              key={path}
              leading={<StepMarker stepNumber={index + 1} isDone={isDone} />}
              title={title}
              subtitle={isDone ? undefined : purpose}
              value={isDone ? result : undefined}
              onPress={() => router.push(path)}
            />
          ))}
        </RowList>
      </Section>
      {!isSetUp && <OwnerLinks />}
    </>
  );
}

export function SetupScreen(): ReactNode {
  const query = useGetSetupProgressQuery();

  return (
    <Screen title="Gym set-up">
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={140} />
            <SkeletonBlock height={150} />
            <SkeletonBlock height={360} />
          </Skeleton>
        }
      >
        {(progress) => (
          <ScrollBody onRefresh={query.refetch}>
            <SetupChecklist progress={progress} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  marker: { width: 40, height: 40, borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
