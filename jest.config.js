/** Code without React runs on plain Node, through a compiler that starts quickly. */
const node = {
  displayName: 'node',
  testMatch: ['<rootDir>/{src,test,bench}/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2023' } }] },
  transformIgnorePatterns: ['/node_modules/(?!(kysely|fast-check|pure-rand)/)'],
};

module.exports = { projects: [node], testTimeout: 60_000 };
