const { format } = require('node:util');

// Collected, not thrown on the spot: React and promise chains would swallow the error.
// A test that expects a message replaces the method with `jest.spyOn`.
const complaints = [];

for (const level of ['warn', 'error']) {
  console[level] = (...parts) => {
    complaints.push(new Error(`console.${level}: ${format(...parts)}`));
  };
}

afterEach(() => {
  const [first] = complaints.splice(0);
  if (first) throw first;
});
