// The stored cache can be restored only into endpoints that are already injected.
import './account.api';
import './approval.api';
import './calendar.api';
import './goal.api';
import './invite.api';
import './meeting.api';
import './member.api';
import './notification.api';
import './panel.api';
import './project.api';
import './proposal.api';
import './release.api';
import './thread.api';
import './ticket.api';
import './ticketMove.api';
import './workspace.api';
