const OVAL_LEAF_ANSWERS = ['Broad, flat leaves', 'Oval', 'Teeth like a saw', 'Taking turns', 'Smooth'];

async function answerKey(app, labels) {
  await app.selectTab('Trees');
  for (const label of labels) {
    await app.pressButton(label);
  }
}

async function openSection(app, sectionLabel) {
  await app.selectTab('Trees');
  await app.selectTab(sectionLabel);
}

async function searchTrees(app, searchText) {
  await openSection(app, 'All trees');
  await app.screen.getByRole('searchbox').fill(searchText);
}

async function openTree(app, treeName) {
  await searchTrees(app, treeName);
  await app.pressButton(treeName);
}

async function openForm(app, treeName, note = '') {
  await openTree(app, treeName);
  await app.pressButton('I found this');
  await app.screen.getByRole('textbox', { name: 'Note' }).fill(note);
}

async function logSighting(app, treeName, note) {
  await openForm(app, treeName, note);
  await app.pressButton('Save');
}

async function logSightings(app) {
  for (const treeName of ['Scots pine', 'Holly', 'Red oak', 'Sessile oak']) {
    await logSighting(app, treeName);
  }
  await logSighting(app, 'English oak', 'It took three of us to reach round the trunk. A jay flew out!');
}

const keyScenes = Object.entries({
  start: [],
  shape: OVAL_LEAF_ANSWERS.slice(0, 1),
  edge: OVAL_LEAF_ANSWERS.slice(0, 2),
  arrangement: OVAL_LEAF_ANSWERS.slice(0, 3),
  bark: OVAL_LEAF_ANSWERS.slice(0, 4),
  fruit: OVAL_LEAF_ANSWERS,
  needles: ['Needles or tiny scales', 'Not sure', 'Not sure'],
  winter: ['No leaves on the tree'],
  buds: ['No leaves on the tree', 'Taking turns'],
  results: ['Broad, flat leaves', 'Fan of leaflets'],
  'many-results': [...OVAL_LEAF_ANSWERS, 'Not sure'],
  'no-match': ['Broad, flat leaves', 'Rows of leaflets', 'Spikes or points']
}).map(([name, labels]) => ({ name: `trees-key-${name}`, run: app => answerKey(app, labels) }));

export default [
  ...keyScenes,
  { name: 'trees-list', run: app => logSighting(app, 'Ash').then(() => app.selectTab('All trees')) },
  { name: 'trees-list-no-results', run: app => searchTrees(app, 'banana') },
  { name: 'trees-detail', run: app => openTree(app, 'English oak') },
  { name: 'trees-detail-poisonous', run: app => openTree(app, 'Yew').then(() => app.selectTab('Bark')) },
  { name: 'trees-detail-features', run: app => openTree(app, 'Ash').then(() => app.scrollToText('Winter buds')) },
  { name: 'trees-detail-zoom', run: app => openTree(app, 'Sycamore').then(() => app.pressButton('Look closer')) },
  { name: 'trees-form', run: app => openForm(app, 'English oak') },
  {
    name: 'trees-form-full-note',
    position: { lat: 53.4808, lng: -2.2426 },
    run: app => openForm(app, 'Small-leaved lime', 'It is very, very tall. '.repeat(13))
  },
  { name: 'trees-form-forests', run: app => openForm(app, 'Holly').then(() => app.pressButton('Forest (optional)')) },
  { name: 'trees-form-discard', run: app => openForm(app, 'Holly', 'By the gate').then(() => app.pressButton('Back')) },
  { name: 'trees-sightings-empty', run: app => openSection(app, 'My trees') },
  { name: 'trees-sightings', run: logSightings },
  { name: 'trees-sightings-badges', run: app => logSightings(app).then(() => app.pressButton('Badges')) },
  { name: 'trees-sightings-list', run: app => logSightings(app).then(() => app.scrollToText('It took three of us')) }
];
