import type { ReactNode } from 'react';
import { Navigate, useParams } from 'react-router';
import { api } from '../../api/api';
import { PageQueryResult } from '../../components/PageQueryResult';
import { TemplateBuilder } from './TemplateBuilder';

/** Without a `templateId` parameter, the page builds a new template. */
export function TemplatePage(): ReactNode {
  const { templateId } = useParams();
  const templatesQuery = api.useQuery('get', '/staff/templates');

  return (
    <PageQueryResult
      query={templatesQuery}
      title="Template"
      subject="the template"
      parent={{ label: 'Programs', path: '/programs' }}
    >
      {(templates) => {
        const template = templates.find(({ id }) => id === templateId);
        return templateId && !template ? (
          <Navigate to="/programs" replace />
        ) : (
          <TemplateBuilder key={templateId} template={template} />
        );
      }}
    </PageQueryResult>
  );
}
