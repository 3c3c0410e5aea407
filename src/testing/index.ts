export * from './FakeServer';
export * from './fakeServices';
export * from './FakeWebSocket';
export * from './fixtures';
export * from './renderApp';
