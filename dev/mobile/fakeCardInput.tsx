import type { CardFieldProps, CardInput } from '@gym/mobile/src/ports/CardInput';
import { Chip } from '@gym/mobile/src/ui/Chip';
import { getFieldBoxStyle } from '@gym/mobile/src/ui/form/Field';
import { Text } from '@gym/mobile/src/ui/Text';
import { useTheme } from '@gym/mobile/src/ui/theme';
import { fonts, spacing } from '@gym/mobile/src/ui/tokens';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { FAKE_AUTHENTICATION_PATH, testCards } from '../fakePayments';
import type { FakeContext } from './devControl';

const CARD_NUMBER_LENGTH = 16;

/** A card number field with a shortcut for each test card. Any other complete number is declined. */
export function createFakeCardInput({ apiUrl, dialogs }: FakeContext): CardInput {
  let enteredNumber = '';

  function CardField({ hasError, isDisabled, onChange }: CardFieldProps): ReactNode {
    const { colors } = useTheme();
    const [cardNumber, setCardNumber] = useState('');

    function changeCardNumber(text: string): void {
      const digits = text.replace(/\D/g, '').slice(0, CARD_NUMBER_LENGTH);
      enteredNumber = digits;
      setCardNumber(digits);
      onChange({ isComplete: digits.length === CARD_NUMBER_LENGTH });
    }

    return (
      <View>
        <View style={[getFieldBoxStyle(colors, { hasError, isActive: false }), styles.field]}>
          <CreditCard size={20} color={colors.textSecondary} />
          <TextInput
            aria-label="Card number"
            placeholder="Card number"
            placeholderTextColor={colors.textSecondary}
            inputMode="numeric"
            editable={!isDisabled}
            value={cardNumber.replace(/(\d{4})(?=\d)/g, '$1 ')}
            onChangeText={changeCardNumber}
            style={[styles.input, { color: colors.text }]}
          />
          <Text color="textSecondary">08/29</Text>
        </View>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.testCards}>
          <Text variant="label" color="textSecondary">
            Test cards
          </Text>
          {Object.values(testCards).map(({ number, label }) => (
            <Chip
              key={number}
              title={label}
              label={`Test card: ${label}`}
              isSelected={number === cardNumber}
              onPress={() => changeCardNumber(number)}
            />
          ))}
        </ScrollView>
      </View>
    );
  }

  return {
    CardField,

    async createPaymentMethodToken() {
      return Object.entries(testCards).find(([, card]) => card.number === enteredNumber)?.[0] ?? 'declined';
    },

    async authenticatePayment(authenticationSecret) {
      const isApproved = await dialogs.confirm({
        title: 'Test Bank 3-D Secure',
        message: 'Confirm that you are making this payment.',
        confirmTitle: 'Approve',
        cancelTitle: 'Reject',
      });
      const response = await fetch(apiUrl + FAKE_AUTHENTICATION_PATH, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ authenticationSecret, isApproved }),
      }).catch(() => null);
      return isApproved && response?.ok === true;
    },
  };
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: { flex: 1, minWidth: 0, fontFamily: fonts.regular, fontSize: 17, paddingVertical: 14 },
  testCards: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
});
