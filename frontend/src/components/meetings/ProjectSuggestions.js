import { useListProjectsQuery } from '../../api/project.api';
import Pill from '../ui/Pill';
import PillRow from '../ui/PillRow';

/** Offers each active project with one tap, where ProjectRow needs two. */
export default function ProjectSuggestions({ onSelect }) {
  const { data: projects = [] } = useListProjectsQuery();
  if (projects.length === 0) return null;

  return (
    <PillRow>
      {projects.map(({ id, name }) => (
        <Pill key={id} label={name} color="text" isRaised onPress={() => onSelect(id)} />
      ))}
    </PillRow>
  );
}
