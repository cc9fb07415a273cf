import { useState } from 'react';
import { DEFAULT_TICKET_FILTERS } from '../../utils/ticketFilters';
import ChatTab from '../chat/ChatTab';
import GoalsTab from '../goals/GoalsTab';
import ReleasesTab from '../releases/ReleasesTab';
import TicketsTab from '../tickets/TicketsTab';
import ArchivedBanner from './ArchivedBanner';
import FirstClientPrompt from './FirstClientPrompt';
import ProjectTabBar from './ProjectTabBar';

const TABS = ['tickets', 'goals', 'releases', 'chat'];

export default function ProjectTabs({ project, selectedTab, onSelect }) {
  // Held here, because only the selected tab is mounted.
  const [ticketFilters, setTicketFilters] = useState(DEFAULT_TICKET_FILTERS);

  return (
    <>
      <ProjectTabBar tabs={TABS} selectedTab={selectedTab} onSelect={onSelect} />
      {project.archived && <ArchivedBanner projectId={project.id} />}
      {selectedTab === 'tickets' && (
        <>
          <FirstClientPrompt project={project} />
          <TicketsTab project={project} filters={ticketFilters} onFiltersChange={setTicketFilters} />
        </>
      )}
      {selectedTab === 'goals' && <GoalsTab project={project} />}
      {selectedTab === 'releases' && <ReleasesTab project={project} />}
      {selectedTab === 'chat' && <ChatTab project={project} />}
    </>
  );
}
