import { renderImage } from './images/index.js';
import { parseRelativeTime } from './timeline.js';

export async function uploadImage(member, imageName) {
  const { url } = await member.uploadPhoto(await renderImage(imageName));
  return url;
}

function uploadImages(member, imageNames = []) {
  return Promise.all(imageNames.map((imageName) => uploadImage(member, imageName)));
}

/** Each file has a `name`, and its content as `image`, `text` or `buffer`. */
function uploadFiles(member, files = []) {
  async function uploadFile({ name, image, text, buffer }) {
    const content = image ? (await renderImage(image)).buffer : (buffer ?? Buffer.from(text));
    return member.uploadFile({ name, buffer: content });
  }
  return Promise.all(files.map(uploadFile));
}

function listUserIds(members, names = []) {
  return names.map((name) => members[name].id);
}

function listTicketSteps({ members, ticketIds }, projectId, ticket) {
  const { at, by, photos, requester, assignee, assignedBy = 'olga', due, activity = [], ...fields } = ticket;
  let ticketPath;

  async function createTicket() {
    const photoUrls = await uploadImages(members[by], photos);
    const files = await uploadFiles(members[by], fields.files);
    const requesterId = members[requester]?.id;
    const { id } = await members[by].post('/tickets', {
      ...fields,
      projectId,
      requesterId,
      photoUrls,
      files,
    });
    ticketIds[fields.title] = id;
    ticketPath = `/tickets/${id}`;
    if (assignee) await members[assignedBy].patch(ticketPath, { assigneeId: members[assignee].id });
    if (due) await members.olga.patch(ticketPath, { dueAt: parseRelativeTime(due) });
  }

  async function decideApproval(member, decision) {
    const { items } = await member.get(`${ticketPath}/approvals`);
    await member.post(`/approvals/${items[0].id}/decision`, decision);
  }

  async function addActivity(member, { at, by, photos: commentPhotos, mentions, duplicateOf, ...body }) {
    if (duplicateOf) {
      const { number } = await member.get(`/tickets/${ticketIds[duplicateOf]}`);
      return member.post(`${ticketPath}/comments`, {
        text: `This is the same fault as #${number}, so we will answer there.`,
      });
    }
    if (body.approval) return member.post(`${ticketPath}/approvals`, body.approval);
    if (body.decision) return decideApproval(member, body.decision);
    if (!body.text && !body.signOff) return member.patch(ticketPath, body);
    const photoUrls = await uploadImages(member, commentPhotos);
    return member.post(`${ticketPath}/comments`, {
      ...body,
      photoUrls,
      files: await uploadFiles(member, body.files),
      mentionedUserIds: listUserIds(members, mentions),
    });
  }

  return [
    { at, run: createTicket },
    ...activity.map((entry) => ({ at: entry.at, run: () => addActivity(members[entry.by], entry) })),
  ];
}

/** Expands `[title, category]` to a ticket that Marek finished, spaced two working days from the previous one. */
function createDoneTicket(author, [title, category], index) {
  const dayOffset = index * 2 - 24;
  const activity = [
    { at: `${dayOffset}d 13:05`, by: 'marek', status: 'in_progress' },
    { at: `${dayOffset + 1}d 15:40`, by: 'marek', status: 'done' },
  ];
  return { at: `${dayOffset}d 10:20`, by: author, title, category, assignee: 'marek', activity };
}

function createGoalStep({ members }, projectId, { deadline, done, ...fields }) {
  async function createGoal() {
    const goal = { ...fields, deadline: parseRelativeTime(deadline) };
    const { id } = await members.olga.post(`/projects/${projectId}/goals`, goal);
    if (done) await members.olga.patch(`/goals/${id}`, { done });
  }
  return { at: '-25d 11:00', run: createGoal };
}

function listReleaseSteps({ members }, projectId, { at, files = [], links = [], downloads = [], ...fields }) {
  let release;

  async function createRelease() {
    const body = { ...fields, links, files: await uploadFiles(members.olga, files) };
    release = await members.olga.post(`/projects/${projectId}/releases`, body);
  }

  function downloadFile({ by, fileName }) {
    return members[by].get(`/releases/${release.id}/files/${encodeURIComponent(fileName)}`);
  }

  return [
    { at, run: createRelease },
    ...downloads.map((download) => ({ at: download.at, run: () => downloadFile(download) })),
  ];
}

function createMessageStep({ members }, projectId, { at, by, text, photo, files, mentions, ticket }) {
  async function createMessage() {
    const photoUrl = photo && (await uploadImage(members[by], photo));
    const body = {
      text,
      photoUrl,
      files: await uploadFiles(members[by], files),
      mentionedUserIds: listUserIds(members, mentions),
    };
    const { id: messageId } = await members[by].post(`/projects/${projectId}/messages`, body);
    if (ticket) await members.olga.post('/tickets', { ...ticket, projectId, messageId });
  }
  return { at, run: createMessage };
}

/** Lists the timeline steps that fill a project with its tickets, goals, releases and chat. */
export function listProjectSteps(studio, project) {
  const { name, clients, tickets = [], doneTickets, goals = [], releases = [], messages = [] } = project;
  const projectId = studio.projectIds[name];
  const [author = 'olga'] = clients;
  const allTickets = [
    ...doneTickets.map((ticket, index) => createDoneTicket(author, ticket, index)),
    ...tickets,
  ];

  return [
    ...allTickets.flatMap((ticket) => listTicketSteps(studio, projectId, ticket)),
    ...goals.map((goal) => createGoalStep(studio, projectId, goal)),
    ...releases.flatMap((release) => listReleaseSteps(studio, projectId, release)),
    ...messages.map((message) => createMessageStep(studio, projectId, message)),
  ];
}
