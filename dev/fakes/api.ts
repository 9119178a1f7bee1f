import type { Error as ErrorResponse, generatedApi } from "@cotalume/mobile/src/api/generated";
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import type { FakeConnectivity } from "./connectivity";
import openapi from "../../api/openapi.json";

type Endpoints = typeof generatedApi.endpoints;
type OperationId = keyof Endpoints;
type ResponseBody<Id extends OperationId> = Endpoints[Id]["Types"]["ResultType"];

interface FakeRequest {
  operationId: string;
  url: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

/** Thrown by a handler to answer with an API error. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorResponse["code"],
    readonly details: ErrorResponse["details"] = {},
  ) {
    super(code);
  }
}

function findOperationId(method: string, url: string): string {
  const paths: Record<string, object> = openapi.paths;
  const matchesUrl = (path: string): boolean => new RegExp(`^${path.replace(/{\w+}/g, "[^/]+")}$`).test(url);
  const pathItem = paths[url] ?? paths[Object.keys(paths).find(matchesUrl) ?? ""] ?? {};
  const operation = new Map<string, { operationId: string }>(Object.entries(pathItem)).get(method);
  if (operation === undefined) {
    throw new Error(`api/openapi.json has no operation for method=${method} and url=${url}`);
  }
  return operation.operationId;
}

/** An axios adapter that returns fixtures by operationId and records requests. It holds no business rule. */
export class FakeApi {
  private readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, (request: FakeRequest) => unknown>();

  constructor(private readonly connectivity: FakeConnectivity) {}

  setHandler<Id extends OperationId>(
    operationId: Id,
    handler: (request: FakeRequest) => ResponseBody<Id> | Promise<ResponseBody<Id>>,
  ): void {
    this.handlers.set(operationId, handler);
  }

  setResponse<Id extends OperationId>(operationId: Id, body: ResponseBody<Id>): void {
    this.handlers.set(operationId, () => body);
  }

  setError(operationId: OperationId, ...error: ConstructorParameters<typeof FakeApiError>): void {
    this.handlers.set(operationId, () => Promise.reject(new FakeApiError(...error)));
  }

  /** The request arrives, and its response is lost. */
  setTimeout(operationId: OperationId): void {
    this.handlers.set(operationId, () => Promise.reject(new AxiosError("timeout", AxiosError.ETIMEDOUT)));
  }

  getRequests(operationId: OperationId): FakeRequest[] {
    return this.requests.filter((request) => request.operationId === operationId);
  }

  handleRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.connectivity.isOnline) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }

    const { method = "get", url = "", params = {}, data, headers } = config;
    const operationId = findOperationId(method, url);
    const body: unknown = typeof data === "string" ? JSON.parse(data) : data;
    const request = { operationId, url, params, body, authorization: headers.getAuthorization() };
    this.requests.push(request);

    const response = { config, headers: {}, statusText: "" };
    try {
      const handler = this.handlers.get(operationId) ?? (() => Promise.reject(new FakeApiError(404, "not_found")));
      return { ...response, status: 200, data: await handler(request) };
    } catch (error) {
      if (!(error instanceof FakeApiError)) {
        throw error;
      }
      const { status, code, message, details } = error;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        status,
        data: { code, message, details },
      });
    }
  };
}
