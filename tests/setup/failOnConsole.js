// A test that expects an error or a warning replaces that method with `jest.spyOn`.
require('jest-fail-on-console')();
