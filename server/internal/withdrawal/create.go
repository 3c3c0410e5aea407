package withdrawal

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/bankaccount"
	"bohni/server/internal/database"
	"bohni/server/internal/input"
	"bohni/server/internal/ledger"
	"bohni/server/internal/live"
)

// MinAmountPaise is ₹100.
const MinAmountPaise = 100_00

var errRequestConflict = apperror.New(api.ErrorCodeRequestConflict, "requestId was already used for another withdrawal")

// CreateWithdrawal holds the amount, records a pending debit and queues the payout. A
// repeat of request returns the existing withdrawal and changes nothing.
func (s *Service) CreateWithdrawal(ctx context.Context, owner auth.Principal, request api.CreateWithdrawalRequest) (api.Withdrawal, error) {
	form := input.NewForm()
	requestID, code := input.ParseRequestID(request.RequestID)
	form.Add("requestId", code)
	if request.AmountPaise < MinAmountPaise {
		form.Add("amountPaise", api.FieldErrorCodeWithdrawalAmountTooSmall)
	}
	pin := form.Read("pin", request.PIN, input.ParsePIN)
	if err := form.ToError(); err != nil {
		return api.Withdrawal{}, err
	}
	if err := s.Auth.ConfirmPIN(ctx, owner, "pin", pin); err != nil {
		return api.Withdrawal{}, err
	}

	withdrawal := Withdrawal{
		ID:            uuid.New(),
		RequestID:     requestID,
		BusinessID:    owner.BusinessID,
		BankAccountID: request.BankAccountID,
		AmountPaise:   request.AmountPaise,
		Status:        requested,
	}
	var events []live.Event
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		unit, err := ledger.LockWallets(tx, s.Clock, owner.BusinessID)
		if err != nil {
			return err
		}
		if isRepeat, err := withdrawal.loadOriginal(tx); err != nil || isRepeat {
			return err
		}
		if err := withdrawal.checkRules(tx, unit.GetWallet(owner.BusinessID)); err != nil {
			return err
		}
		if err := withdrawal.insertWithHold(tx, unit); err != nil {
			return err
		}
		events = append(unit.GetEvents(), withdrawal.newEvent())
		return nil
	})
	if err != nil {
		return api.Withdrawal{}, err
	}
	s.Publisher.Publish(events...)
	s.TriggerSendJob()
	return withdrawal.ToAPI(), nil
}

// loadOriginal replaces w with the stored withdrawal of the same request, if there is one.
func (w *Withdrawal) loadOriginal(tx *gorm.DB) (isRepeat bool, err error) {
	var original Withdrawal
	err = tx.Joins("BankAccount").Where("request_id = ?", w.RequestID).Take(&original).Error
	if database.IsNotFound(err) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("find the withdrawal of request %s: %w", w.RequestID, err)
	}
	if original.BusinessID != w.BusinessID || original.BankAccountID != w.BankAccountID || original.AmountPaise != w.AmountPaise {
		return false, errRequestConflict
	}
	*w = original
	return true, nil
}

// checkRules loads the bank account, and refuses w unless wallet can pay it there.
func (w *Withdrawal) checkRules(tx *gorm.DB, wallet ledger.Wallet) (err error) {
	if wallet.WithdrawalsPaused {
		return apperror.New(api.ErrorCodeWithdrawalsPaused, "withdrawals are paused until an earlier payout has been reviewed")
	}
	w.BankAccount, err = bankaccount.FindLinked(tx, w.BusinessID, w.BankAccountID)
	switch {
	case err != nil:
		return err
	case !w.BankAccount.IsVerified():
		return apperror.NewFieldError("bankAccountId", api.FieldErrorCodeAccountNotVerified)
	case w.AmountPaise > wallet.GetAvailablePaise():
		refusal := apperror.NewFieldError("amountPaise", api.FieldErrorCodeInsufficientBalance)
		refusal.Message = fmt.Sprintf("amountPaise %d exceeds the available balance of %d paise", w.AmountPaise, wallet.GetAvailablePaise())
		return refusal
	default:
		return nil
	}
}

func (w *Withdrawal) insertWithHold(tx *gorm.DB, unit *ledger.Unit) error {
	debit := unit.RecordTransaction(w.newTransaction(api.TransactionTypeWithdrawal, api.TransactionStatusPending))
	unit.HoldAmount(w.BusinessID, w.AmountPaise)
	if err := unit.Write(); err != nil {
		return err
	}
	w.TransactionID = debit.ID
	w.CreatedAt, w.UpdatedAt = debit.CreatedAt, debit.CreatedAt
	w.NextAttemptAt = new(unit.GetTime())

	err := tx.Omit(clause.Associations).Create(w).Error
	// The wallet's lock does not exclude another business with the same requestId.
	if database.IsUniqueViolation(err, "withdrawals_one_per_request") {
		return errRequestConflict
	}
	if err != nil {
		return fmt.Errorf("insert withdrawal: %w", err)
	}
	return nil
}
