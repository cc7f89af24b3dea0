import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { recordQueriesToken } from '../../../application/RecordQueries';
import type { CrewMember } from '../../../domain/entities/Signature';
import { cacheKeys, together, useFormSession, useService, type Loadable } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { MorningSessions } from '../application/ChangeMorningCrewUseCase';
import { morningHistoryToken } from '../application/MorningHistory';
import type { MorningFormIds } from '../domain/morningRows';
import type { PastMeeting } from '../domain/talkOptions';

export interface LoadedMorning extends MorningSessions {
  history: { meetings: PastMeeting[]; recentPeople: CrewMember[] };
}

export interface StartDayScreenModel {
  morning: Loadable<LoadedMorning>;
  goBack(): void;
}

export function useStartDayScreen({
  assessmentId,
  meetingId,
}: MorningFormIds): StartDayScreenModel {
  const stack = useStack();
  const isFocused = useIsFocused();
  const queries = useService(recordQueriesToken);
  const morningHistory = useService(morningHistoryToken);
  const assessment = useFormSession(assessmentId);
  const meeting = useFormSession(meetingId);
  const projectId = assessment.data?.getState().form.projectId;
  const history = useQuery({
    queryKey: cacheKeys.visit(`morningHistory/${meetingId}`),
    queryFn: projectId
      ? async () => ({
          meetings: await morningHistory.listPastMeetings(meetingId),
          recentPeople: await morningHistory.listRecentPeople(projectId),
        })
      : skipToken,
    gcTime: 0,
  });

  // Either form can be deleted in its editor, which opens over this screen.
  const [isFormDeleted, setIsFormDeleted] = useState(false);
  useEffect(
    () =>
      queries.subscribeToForms(({ removed }) => {
        if (removed.includes(assessmentId) || removed.includes(meetingId)) {
          setIsFormDeleted(true);
        }
      }),
    [assessmentId, meetingId, queries],
  );
  useEffect(() => {
    if (isFormDeleted && isFocused) {
      stack.goBack();
    }
  }, [isFocused, isFormDeleted, stack]);

  return { morning: together({ assessment, meeting, history }), goBack: stack.goBack };
}
