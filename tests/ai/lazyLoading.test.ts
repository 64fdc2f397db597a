// The AI modules that screens import must not evaluate zod or axios at start.
test.each(['zod/v3', 'axios'])('%s loads only with the AI client', (libraryName) => {
  jest.resetModules();
  const loadLibrary = jest.fn(() => jest.requireActual(libraryName));
  jest.doMock(libraryName, loadLibrary);
  for (const moduleName of ['aiSettings', 'autoSort', 'suggestions', 'testAiKey'])
    jest.requireActual(`../../core/ai/${moduleName}`);
  expect(loadLibrary).not.toHaveBeenCalled();
  jest.requireActual('../../core/ai/aiClient');
  expect(loadLibrary).toHaveBeenCalled();
});
