import { AxiosError, type AxiosResponse, isAxiosError } from "axios";

import { SessionEndedError } from "./client";
import type { Error as ErrorResponse } from "./generated";

export type ApiErrorCode = ErrorResponse["code"] | "network_error" | "timeout" | "unexpected_error";

export interface ApiError {
  code: ApiErrorCode;
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  details: ErrorResponse["details"];
}

function hasErrorShape(value: unknown): value is Pick<ApiError, "code" | "details"> {
  return typeof value === "object" && value !== null && "code" in value && "details" in value;
}

function isApiError(value: unknown): value is ApiError {
  return hasErrorShape(value) && "status" in value;
}

function readErrorBody(response: AxiosResponse): unknown {
  // A download asks for bytes, so its JSON error arrives undecoded.
  const isEncodedJson =
    response.config.responseType === "arraybuffer" && response.headers["content-type"] === "application/json";
  return isEncodedJson ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
}

/** Converts anything that a request can throw. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError(error)) {
    return {
      code: error instanceof SessionEndedError ? "invalid_session" : "unexpected_error",
      status: null,
      details: {},
    };
  }
  if (error.response === undefined) {
    return { code: error.code === AxiosError.ETIMEDOUT ? "timeout" : "network_error", status: null, details: {} };
  }

  const { status } = error.response;
  const body = readErrorBody(error.response);
  // A proxy's error page does not have the API's shape.
  return hasErrorShape(body)
    ? { code: body.code, status, details: body.details }
    : { code: "internal_error", status, details: {} };
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  const { code, status } = toApiError(error);
  return status === null ? code !== "unexpected_error" : status >= 500 || [401, 408, 429].includes(status);
}
