import type { ReactNode } from 'react';

import type { Resource } from '@/hooks/useCachedDocument';

import { RequestFailure } from './RequestFailure';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** Shows the data if there is any, and otherwise the failure or the outline of what is loading. */
export function ResourceView<Data>({ resource, skeleton, children }: ResourceViewProps<Data>): ReactNode {
  if (resource.data !== undefined) return children(resource.data);
  if (resource.error) return <RequestFailure error={resource.error} onRetry={resource.retry} />;
  return <Skeleton shape={skeleton} />;
}
