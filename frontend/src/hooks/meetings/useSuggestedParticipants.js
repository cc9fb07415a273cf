import { difference } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import { listSuggestedParticipantIds } from '../../utils/meetings/meetingForm';

/**
 * Preselects the participants of a new meeting once `members` have loaded, and replaces them when the project
 * changes. An edited meeting has no `presets`, and gets no suggestions.
 */
export function useSuggestedParticipants(form, { presets, members, projectId }) {
  const addedIdsRef = useRef([]);
  const isEnabled = Boolean(presets && members);

  const applySuggestions = useEffectEvent(() => {
    const chosenIds = difference(form.getValues('participantIds'), addedIdsRef.current);
    const suggestedIds = listSuggestedParticipantIds(members, projectId, presets.participantIds);
    addedIdsRef.current = difference(suggestedIds, chosenIds);
    form.setValue('participantIds', [...chosenIds, ...addedIdsRef.current], { shouldValidate: true });
  });

  // A reload of `members` must not bring back someone whom the user has deselected.
  const appliedProjectIdRef = useRef(undefined);
  useEffect(() => {
    if (!isEnabled || appliedProjectIdRef.current === projectId) return;
    appliedProjectIdRef.current = projectId;
    applySuggestions();
  }, [isEnabled, projectId]);
}
