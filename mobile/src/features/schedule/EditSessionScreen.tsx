import type { PlanningOptions } from '@gym/contract/planning';
import type { StaffSession } from '@gym/contract/schedule';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormFooter } from '../../components/FormFooter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { useShowToast } from '../../ui/Toast';
import { SessionFields } from './SessionFields';
import { sessionFormSchema, toSessionValues } from './sessionForm';
import { SessionWithOptions } from './SessionWithOptions';
import { useSessionActions } from './useSessionActions';

function EditSessionForm({ session, options }: { session: StaffSession; options: PlanningOptions }): ReactNode {
  const showToast = useShowToast();
  const { updateSession } = useSessionActions();
  // The version on which the form is based. `session` moves on when a colleague saves.
  const [baseSession, setBaseSession] = useState(session);

  const form = useForm({
    initialValues: toSessionValues(baseSession),
    schema: sessionFormSchema,
    async onSubmit(details) {
      const savedSession = await updateSession(baseSession, details);
      if (savedSession) {
        setBaseSession(savedSession);
        showToast({ tone: 'success', message: 'Timetable updated' });
        router.back();
      }
      return savedSession !== null;
    },
  });
  useDiscardGuard(form);

  function loadLatestVersion(): void {
    setBaseSession(session);
    form.resetForm({ values: toSessionValues(session) });
  }

  return (
    <>
      <ScrollBody>
        {session.version > baseSession.version && (
          <Notice
            tone="warning"
            title="Changed by a colleague"
            message="Load their version, then make your change again."
            action={{ title: 'Load', onPress: loadLatestVersion }}
          />
        )}
        <SessionFields bindField={form.bindField} options={options} onRoomChange={form.bindField('roomId').onChange} />
      </ScrollBody>
      <FormFooter form={form} title="Save" />
    </>
  );
}

export function EditSessionScreen(): ReactNode {
  return (
    <Screen title="Edit class">
      <SessionWithOptions>
        {(session, options) => <EditSessionForm session={session} options={options} />}
      </SessionWithOptions>
    </Screen>
  );
}
