import accountRouter from './account.routes.js';
import approvalRouter from './approval.routes.js';
import authRouter from './auth.routes.js';
import commentRouter from './comment.routes.js';
import goalRouter from './goal.routes.js';
import inviteRouter from './invite.routes.js';
import mediaRouter from './media.routes.js';
import meetingRouter from './meeting.routes.js';
import memberRouter from './member.routes.js';
import messageRouter from './message.routes.js';
import notificationRouter from './notification.routes.js';
import panelRouter from './panel.routes.js';
import projectRouter from './project.routes.js';
import proposalRouter from './proposal.routes.js';
import releaseRouter from './release.routes.js';
import sessionRouter from './session.routes.js';
import ticketRouter from './ticket.routes.js';
import workspaceRouter from './workspace.routes.js';

/** Routes under `/auth` that need no token. */
export const publicRouters = [authRouter];

export const authenticatedRouters = [
  ticketRouter,
  commentRouter,
  approvalRouter,
  mediaRouter,
  messageRouter,
  notificationRouter,
  projectRouter,
  workspaceRouter,
  meetingRouter,
  proposalRouter,
  goalRouter,
  releaseRouter,
  sessionRouter,
  accountRouter,
  panelRouter,
  memberRouter,
  inviteRouter,
];
