import { useState } from 'react';
import { Keyboard } from 'react-native';
import ChatTab from '../../components/chat/ChatTab';
import GoalsTab from '../../components/goals/GoalsTab';
import ArchivedBanner from '../../components/projects/ArchivedBanner';
import FirstClientPrompt from '../../components/projects/FirstClientPrompt';
import ProjectTabBar from '../../components/projects/ProjectTabBar';
import ReleasesTab from '../../components/releases/ReleasesTab';
import TicketsTab from '../../components/tickets/TicketsTab';
import { DEFAULT_TICKET_FILTERS } from '../../utils/tickets/ticketFilters';

const TABS = ['tickets', 'goals', 'releases', 'chat'];

export default function ProjectTabs({ project, selectedTab, onSelect }) {
  // The filters are state of this component, because TicketsTab unmounts while another tab is selected.
  const [ticketFilters, setTicketFilters] = useState(DEFAULT_TICKET_FILTERS);
  const [hasOpenedChat, setHasOpenedChat] = useState(false);
  if (selectedTab === 'chat' && !hasOpenedChat) setHasOpenedChat(true);

  function selectTab(tab) {
    // The chat's input stays mounted, and could keep the focus while it is hidden.
    Keyboard.dismiss();
    onSelect(tab);
  }

  return (
    <>
      <ProjectTabBar projectId={project.id} tabs={TABS} selectedTab={selectedTab} onSelect={selectTab} />
      {project.archived && <ArchivedBanner projectId={project.id} />}
      {selectedTab === 'tickets' && (
        <>
          <FirstClientPrompt project={project} />
          <TicketsTab project={project} filters={ticketFilters} onFiltersChange={setTicketFilters} />
        </>
      )}
      {selectedTab === 'goals' && <GoalsTab project={project} />}
      {selectedTab === 'releases' && <ReleasesTab project={project} />}
      {hasOpenedChat && <ChatTab project={project} isSelected={selectedTab === 'chat'} />}
    </>
  );
}
