import { api } from '../../api/baseApi';
import { sendRequest } from '../../api/httpClient';
import { authenticateUser, switchPanel } from './session.thunks';

export function createPanel(fields, { hasUnconfirmedAttempt }) {
  return async (dispatch) => {
    try {
      await dispatch(authenticateUser('/panels', fields));
    } catch (error) {
      if (error.code !== 'already_owner') throw error;
      if (!hasUnconfirmedAttempt) {
        // The panel was created on another device, so the stored account lacks it.
        dispatch(api.util.invalidateTags(['Account']));
        throw error;
      }
      // An attempt whose response was lost has created the panel. The retry may correct its name.
      const { panels } = await dispatch(sendRequest({ url: '/me' }));
      const { id, name } = panels.find(({ isOwner }) => isOwner);
      await dispatch(switchPanel(id));
      if (name !== fields.name) await dispatch(sendRequest({ method: 'PATCH', url: '/panel', data: fields }));
    }
  };
}
