import type { JobProject, ProjectListing } from '../entities/JobProject';
import type { RecordStore } from './RecordStore';

export type ProjectStore = RecordStore<JobProject, ProjectListing>;
