module.exports = {
  projects: ['<rootDir>/{packages/*,client,content,server,tools,bench}/jest.config.js'],
  testTimeout: 30_000,
  workerIdleMemoryLimit: '1500MB',
};
