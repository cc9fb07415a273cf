import { skipToken } from '@reduxjs/toolkit/query';
import { findListedProject, useGetProjectQuery } from '../../api/project.api';
import { useListedRecord } from '../useListedRecord';

/** Returns the project's query, which is skipped without a `projectId`. */
export function useProject(projectId) {
  const query = useGetProjectQuery(projectId ?? skipToken);
  return useListedRecord(query, (state) => findListedProject(state, projectId));
}
