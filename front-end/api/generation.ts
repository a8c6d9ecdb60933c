import type { Schemas } from './api-error';
import { sendRequest, type ApiClient } from './send-request';

export function requestPlan(client: ApiClient, data: Schemas['PlanRequest'], signal: AbortSignal) {
  return sendRequest<Schemas['PlanResponse']>(client, {
    method: 'POST',
    url: '/plan',
    data,
    signal,
  });
}

export function requestReflection(
  client: ApiClient,
  data: Schemas['ReflectRequest'],
  signal: AbortSignal,
) {
  return sendRequest<Schemas['ReflectResponse']>(client, {
    method: 'POST',
    url: '/reflect',
    data,
    signal,
  });
}

export function requestRecap(
  client: ApiClient,
  data: Schemas['RecapRequest'],
  signal: AbortSignal,
) {
  return sendRequest<Schemas['RecapResponse']>(client, {
    method: 'POST',
    url: '/recap',
    data,
    signal,
  });
}
