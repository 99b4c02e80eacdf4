import type { Endpoint, EndpointInput, EndpointOutput } from '@muster/core/api/endpoint';
import {
  createJoinCodeEndpoint,
  createTeamEndpoint,
  joinTeamEndpoint,
  leaveTeamEndpoint,
  openDirectRoomEndpoint,
  revokeJoinCodeEndpoint,
  setBlockEndpoint,
} from '@muster/core/chat/endpoints';
import type { AppThunk } from '../../../store/types';
import { ignoreRequestError } from '../../../sync/request-error';
import { refreshRooms } from './updates';

/** A failed refresh is not reported, because the request itself succeeded and must not be repeated. */
function requestAndRefresh<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): AppThunk<Promise<EndpointOutput<E>>> {
  return async (dispatch, _getState, { api }) => {
    const output = await api.request(endpoint, input);
    await dispatch(refreshRooms()).catch(ignoreRequestError);
    return output;
  };
}

export function createTeam(name: string) {
  return requestAndRefresh(createTeamEndpoint, { body: { name } });
}

export function joinTeam(joinCode: string) {
  return requestAndRefresh(joinTeamEndpoint, { body: { joinCode } });
}

export function leaveTeam(id: string) {
  return requestAndRefresh(leaveTeamEndpoint, { params: { id } });
}

export function createJoinCode(id: string) {
  return requestAndRefresh(createJoinCodeEndpoint, { params: { id } });
}

export function revokeJoinCode(id: string) {
  return requestAndRefresh(revokeJoinCodeEndpoint, { params: { id } });
}

export function openDirectRoom(userId: string) {
  return requestAndRefresh(openDirectRoomEndpoint, { body: { userId } });
}

export function setPeerBlocked(id: string, isPeerBlocked: boolean) {
  return requestAndRefresh(setBlockEndpoint, { params: { id }, body: { isPeerBlocked } });
}
