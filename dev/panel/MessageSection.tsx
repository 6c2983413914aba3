import type { SentMessage } from '../devApi';
import { ActionButton, LinkedText, Section } from './controls';
import { usePanel } from './panelContext';

const VISIBLE_MESSAGE_COUNT = 30;

const CHANNEL_LABELS = { sms: 'Text', email: 'E-mail', push: 'Push' };

const openHtml = async (html: string) =>
  window.open(
    URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })),
  );

const Message = ({ channel, to, subject, body, html }: SentMessage) => (
  <article>
    <div className="row">
      <small className={`badge ${channel}`}>{CHANNEL_LABELS[channel]}</small>
      <span className="recipient">
        {channel === 'push' ? 'To the owner' : to}
      </span>
      {html && <ActionButton label="View" action={() => openHtml(html)} />}
    </div>
    {subject && <strong>{subject}</strong>}
    <LinkedText text={body} />
  </article>
);

export const MessageSection = () => {
  const messages = usePanel().server?.messages ?? [];
  return (
    <Section title="Messages">
      {messages.length === 0 && (
        <p>
          Sign-in codes, receipts and every other text, e-mail and push appear
          here.
        </p>
      )}
      <div className="messages">
        {messages
          .map((message, index) => <Message key={index} {...message} />)
          .slice(-VISIBLE_MESSAGE_COUNT)
          .reverse()}
      </div>
    </Section>
  );
};
