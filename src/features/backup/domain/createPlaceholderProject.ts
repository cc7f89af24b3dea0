import { blankProject, type JobProject } from '../../../domain/entities/JobProject';

type KnownFields = Pick<JobProject, 'id' | 'createdAt' | 'name'> &
  Partial<Pick<JobProject, 'jobNumber' | 'siteAddress'>>;

/**
 * Lets a form open without its real project. It has a version vector but no stamps, so in a merge
 * each of its fields yields to the real project's, unless the user has edited that field.
 */
export const createPlaceholderProject = ({
  id,
  createdAt,
  name,
  jobNumber = '',
  siteAddress = '',
}: KnownFields): JobProject => ({
  ...blankProject(id, new Date(createdAt)),
  name,
  jobNumber,
  siteAddress,
  versionVector: { placeholder: 1 },
});
