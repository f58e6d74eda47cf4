/** Every foreign key has an index on its child columns, so that cascades never scan a table. */
export const CREATE_TABLES = [
  `create table kit (
    id text primary key,
    catalogId text,
    name text not null check (length(name) between 1 and 80),
    grade text not null check (grade in ('HG', 'RG', 'MG', 'PG', 'SD', 'Other')),
    scale text,
    isCustom integer not null check (isCustom in (0, 1)),
    createdAt text not null,
    notes text not null,
    coverUri text,
    sectionCount integer not null check (sectionCount between 0 and 200),
    totalQuantity integer not null check (totalQuantity >= 0)
  ) strict`,
  `create index kit_catalogId on kit (catalogId)`,

  `create table runner (
    id text primary key,
    kitId text not null references kit (id) on delete cascade,
    code text not null collate nocase check (length(code) between 1 and 4),
    printedCode text check (length(printedCode) between 1 and 16),
    colour text,
    unique (kitId, code)
  ) strict`,

  `create table section (
    id text primary key,
    kitId text not null references kit (id) on delete cascade,
    name text not null check (length(name) between 1 and 80),
    "order" integer not null
  ) strict`,
  `create index section_kitId on section (kitId, "order")`,

  `create table part (
    id text primary key,
    kitId text not null references kit (id) on delete cascade,
    runnerId text not null references runner (id) on delete cascade,
    number integer not null check (number between 1 and 99),
    quantity integer not null default 1 check (quantity >= 1),
    unique (runnerId, number)
  ) strict`,
  `create index part_kitId on part (kitId)`,

  `create table sectionPart (
    sectionId text not null references section (id) on delete cascade,
    partId text not null references part (id) on delete cascade,
    quantity integer not null check (quantity between 1 and 99),
    primary key (sectionId, partId)
  ) strict, without rowid`,
  `create index sectionPart_partId on sectionPart (partId)`,

  `create table manualPage (
    id text primary key,
    kitId text not null references kit (id) on delete cascade,
    pageNo integer not null check (pageNo >= 1),
    imageUri text not null,
    thumbnailUri text not null,
    width integer not null check (width >= 1),
    height integer not null check (height >= 1)
  ) strict`,
  `create index manualPage_kitId on manualPage (kitId, pageNo)`,

  `create table manualStep (
    id text primary key,
    kitId text not null references kit (id) on delete cascade,
    stepNo integer not null check (stepNo >= 1),
    sectionId text not null references section (id) on delete cascade,
    pageId text not null references manualPage (id) on delete cascade,
    cropX real not null check (cropX between 0 and 1),
    cropY real not null check (cropY between 0 and 1),
    cropW real not null check (cropW > 0 and cropW <= 1),
    cropH real not null check (cropH > 0 and cropH <= 1)
  ) strict`,
  `create index manualStep_kitId on manualStep (kitId, stepNo)`,
  `create index manualStep_sectionId on manualStep (sectionId)`,
  `create index manualStep_pageId on manualStep (pageId)`,

  `create table manualStepPart (
    stepId text not null references manualStep (id) on delete cascade,
    sectionId text not null,
    partId text not null,
    primary key (stepId, partId),
    foreign key (sectionId, partId) references sectionPart (sectionId, partId) on delete cascade
  ) strict, without rowid`,
  `create index manualStepPart_sectionPart on manualStepPart (sectionId, partId)`,

  `create table build (
    id text primary key,
    kitId text not null unique references kit (id) on delete cascade,
    state text not null check (state in ('backlog', 'in_progress', 'paused', 'completed')),
    currentSectionId text references section (id) on delete set null,
    currentStepNo integer,
    currentPageId text references manualPage (id) on delete set null,
    manualMode text check (manualMode in ('pages', 'steps')),
    startedAt text,
    completedAt text check (completedAt is null or state = 'completed'),
    lastActiveAt text
  ) strict`,
  `create index build_state on build (state, lastActiveAt)`,
  `create index build_currentSectionId on build (currentSectionId)`,
  `create index build_currentPageId on build (currentPageId)`,

  `create table sectionProgress (
    buildId text not null references build (id) on delete cascade,
    sectionId text not null references section (id) on delete cascade,
    state text not null check (state in ('not_started', 'gathering', 'done')),
    updatedAt text not null,
    primary key (buildId, sectionId)
  ) strict, without rowid`,
  `create index sectionProgress_sectionId on sectionProgress (sectionId)`,

  `create table partProgress (
    buildId text not null references build (id) on delete cascade,
    sectionId text not null,
    partId text not null,
    cut integer not null check (cut in (0, 1)),
    cleaned integer not null check (cleaned in (0, 1)),
    primary key (buildId, sectionId, partId),
    foreign key (sectionId, partId) references sectionPart (sectionId, partId) on delete cascade
  ) strict, without rowid`,
  `create index partProgress_sectionPart on partProgress (sectionId, partId)`,

  `create table partDefect (
    buildId text not null references build (id) on delete cascade,
    partId text not null references part (id) on delete cascade,
    kind text not null check (kind in ('missing', 'broken')),
    note text not null,
    primary key (buildId, partId)
  ) strict`,
  `create index partDefect_partId on partDefect (partId)`,

  `create table batchSection (
    buildId text not null references build (id) on delete cascade,
    sectionId text not null references section (id) on delete cascade,
    primary key (buildId, sectionId)
  ) strict, without rowid`,
  `create index batchSection_sectionId on batchSection (sectionId)`,

  // `kitId` is no foreign key, because the draft of a new kit exists before the kit does.
  `create table kitDraft (
    kitId text primary key,
    json text not null,
    updatedAt text not null
  ) strict`,

  `create table csvImport (
    contentHash text primary key,
    importedAt text not null
  ) strict`,

  `create table catalogCache (
    catalogId text primary key,
    json text not null,
    fetchedAt text not null
  ) strict`,
];
