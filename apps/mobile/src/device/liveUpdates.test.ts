import { EventEmitter } from "node:events";
import { io } from "socket.io-client";

import { createSocketLiveUpdates } from "./liveUpdates";

jest.mock("socket.io-client", () => ({ io: jest.fn() }));

const handlers = {
  getAccessToken: jest.fn(),
  refreshTokens: jest.fn().mockResolvedValue(undefined),
  onInvalidate: jest.fn(),
  onReconnect: jest.fn(),
};

let socket;
let disconnect;

beforeEach(() => {
  socket = Object.assign(new EventEmitter(), { active: true, connect: jest.fn(), disconnect: jest.fn() });
  io.mockReturnValue(socket);
  disconnect = createSocketLiveUpdates("https://api.example.com").connect(handlers);
});

function refuseConnection() {
  socket.active = false;
  socket.emit("connect_error");
}

test("authenticates each attempt with the current token", () => {
  const [, { auth }] = io.mock.lastCall;
  const sendAuth = jest.fn();
  handlers.getAccessToken.mockReturnValue("refreshed-token");

  auth(sendAuth);

  expect(sendAuth).toHaveBeenCalledWith({ accessToken: "refreshed-token" });
});

test("passes on the topics of an event", () => {
  socket.emit("invalidate", { topics: ["statement"] });

  expect(handlers.onInvalidate).toHaveBeenCalledWith(["statement"]);
});

test("does not report the first connection as a reconnection", () => {
  socket.emit("connect");

  expect(handlers.onReconnect).not.toHaveBeenCalled();
});

test.each(["disconnect", "connect_error"])("reports a reconnection after %s", (eventName) => {
  socket.emit(eventName);

  socket.emit("connect");

  expect(handlers.onReconnect).toHaveBeenCalledTimes(1);
});

test("does not refresh the tokens after a network failure", () => {
  socket.emit("connect_error");

  expect(handlers.refreshTokens).not.toHaveBeenCalled();
});

test("refreshes the tokens and connects again after a refusal", () => {
  refuseConnection();

  jest.runAllTimers();

  expect(handlers.refreshTokens).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test("disconnecting cancels a pending attempt", () => {
  refuseConnection();

  disconnect();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
