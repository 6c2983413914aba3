import axios from 'axios';

import type { DeviceServices, LocalFile } from '../deviceServices';
import type { ApiRequest } from './apiClient';
import { createConnectionError, createResponseError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

interface HttpResponse {
  status: number;
  data: unknown;
}

const buildPath = ({ pathTemplate, path = {} }: ApiRequest): string =>
  pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(path[name])),
  );

const buildHeaders = (
  { idempotencyKey }: ApiRequest,
  token: string | null,
): Record<string, string> => ({
  ...(token && { Authorization: `Bearer ${token}` }),
  ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
});

const parseJsonOrText = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
};

export const createHttpTransport = ({
  apiUrl,
  files,
}: Pick<DeviceServices, 'apiUrl' | 'files'>) => {
  const http = axios.create({
    baseURL: apiUrl,
    validateStatus: null,
    // FastAPI reads a list from a repeated name: `id=1&id=2`.
    paramsSerializer: { indexes: null },
  });

  const sendJson = (
    request: ApiRequest,
    token: string | null,
  ): Promise<HttpResponse> =>
    http.request({
      method: request.method,
      url: buildPath(request),
      params: request.query,
      data: request.body,
      headers: buildHeaders(request, token),
      timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
    });

  const sendFile = async (
    request: ApiRequest,
    file: LocalFile,
    token: string | null,
  ): Promise<HttpResponse> => {
    const { status, body } = await files.upload({
      url: http.getUri({ url: buildPath(request), params: request.query }),
      headers: buildHeaders(request, token),
      file,
      fields: request.fields,
      onProgress: request.onProgress,
    });
    return { status, data: parseJsonOrText(body) };
  };

  return async (
    request: ApiRequest,
    token: string | null,
  ): Promise<unknown> => {
    const response = request.file
      ? sendFile(request, request.file, token)
      : sendJson(request, token);
    const { status, data } = await response.catch((error: Error) => {
      throw createConnectionError(error.message);
    });
    if (status >= 300) {
      throw createResponseError(status, data);
    }
    return data;
  };
};
