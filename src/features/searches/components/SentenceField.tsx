import { Keyboard, View } from 'react-native';

import { limits, type Schemas } from '@/api';
import type { Category } from '@/features/catalog';
import { getErrorMessage, getFieldErrorMessage } from '@/i18n/errors';
import { isolateText } from '@/i18n/format';
import { sentenceStrings } from '@/i18n/searches';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { BrandMark, Button, Notice, Text, TextBox } from '@/ui';

import { hasAnyCriterion, type SearchCriteria } from '../criteria';
import { useParseSentenceMutation } from '../queries';

type ParsedSentence = Schemas['ParsedSentence'];

const INPUT_STYLE = { minHeight: 48 };

/** Null when nothing was understood. A sentence that names no category keeps `formCategory`. */
function getCriteria(sentence: ParsedSentence, formCategory: Category): SearchCriteria | null {
  const criteria = { ...sentence.criteria, category: sentence.criteria.category ?? formCategory };
  return sentence.criteria.category !== null || hasAnyCriterion(criteria) ? criteria : null;
}

function ParseNotice({ sentence, category }: { sentence: ParsedSentence; category: Category }) {
  if (!getCriteria(sentence, category)) {
    return <Notice tone="warning" icon="help-circle" message={sentenceStrings.notUnderstood} />;
  }
  const terms = sentence.unrecognizedTerms.map(isolateText);
  if (terms.length === 0) {
    return <Notice icon="checkmark-circle" message={sentenceStrings.understood} />;
  }
  return (
    <Notice
      tone="warning"
      icon="help-circle"
      title={sentenceStrings.unrecognizedTerms(terms)}
      message={sentenceStrings.partlyUnderstood}
    />
  );
}

interface SentenceFieldProps {
  category: Category;
  text: string;
  onChangeText: (text: string) => void;
  onParsed: (criteria: SearchCriteria) => void;
}

/** Parses a sentence into criteria, for the user to confirm in the form. */
export function SentenceField({ category, text, onChangeText, onParsed }: SentenceFieldProps) {
  const parsing = useParseSentenceMutation();
  const isEmpty = text.trim() === '';

  function parseSentence() {
    if (isEmpty) return;
    Keyboard.dismiss();
    parsing.mutate(text, {
      onSuccess(sentence) {
        const criteria = getCriteria(sentence, category);
        if (!criteria) return playErrorHaptic();
        playSuccessHaptic();
        onParsed(criteria);
      },
    });
  }

  return (
    <View className="gap-3 rounded-xl bg-brand-deep p-4">
      <View className="flex-row items-center gap-3">
        <BrandMark size={44} color="white" backgroundColor="brandDeep" />
        <View className="flex-1">
          <Text role="heading" variant="heading" color="white">
            {sentenceStrings.title}
          </Text>
          <Text variant="detail" color="white">
            {sentenceStrings.subtitle}
          </Text>
        </View>
      </View>
      <TextBox
        label={sentenceStrings.label}
        placeholder={sentenceStrings.placeholders[category]}
        value={text}
        onChangeText={(newText) => {
          onChangeText(newText);
          parsing.reset();
        }}
        maxLength={limits.maxSentenceLength}
        multiline
        style={INPUT_STYLE}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onSubmitEditing={parseSentence}
      />
      {!isEmpty && !parsing.data && (
        <Button
          label={sentenceStrings.submit}
          variant="tinted"
          icon="sparkles"
          isCompact
          isLoading={parsing.isPending}
          onPress={parseSentence}
        />
      )}
      {parsing.data && <ParseNotice sentence={parsing.data} category={category} />}
      {parsing.error && (
        <Notice
          tone="danger"
          message={getFieldErrorMessage(parsing.error, 'text') ?? getErrorMessage(parsing.error)}
        />
      )}
    </View>
  );
}
