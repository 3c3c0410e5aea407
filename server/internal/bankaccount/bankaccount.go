// Package bankaccount links bank accounts to a business, keeps their numbers
// encrypted and has the provider verify them.
package bankaccount

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/business"
	"bohni/server/internal/clock"
	"bohni/server/internal/database"
	"bohni/server/internal/input"
	"bohni/server/internal/live"
	"bohni/server/internal/notice"
	"bohni/server/internal/provider"
)

// MaxAccounts is the number of accounts that a business can have linked at once.
const MaxAccounts = 10

const (
	maxHolderNameLength = 120
	visibleDigitCount   = 4
)

var errNotFound = apperror.NewNotFound("bank account")

// Service manages bank accounts.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Cipher    *Cipher
	Auth      *auth.Service
	Notices   *notice.Service
	Provider  *provider.Client
	Publisher *live.Publisher
	// TriggerSubmitJob requests an immediate run of SubmitJobName.
	TriggerSubmitJob func()
}

// AddAccount links an account to the owner's business and queues its verification.
func (s *Service) AddAccount(ctx context.Context, owner auth.Principal, request api.AddBankAccountRequest) (api.BankAccount, error) {
	form := input.NewForm()
	holderName := form.Read("holderName", request.HolderName, input.RequiredLine(maxHolderNameLength))
	number := form.Read("accountNumber", request.AccountNumber, input.ParseAccountNumber)
	ifsc := form.Read("ifsc", request.IFSC, input.ParseIFSC)
	pin := form.Read("pin", request.PIN, input.ParsePIN)
	if err := form.ToError(); err != nil {
		return api.BankAccount{}, err
	}
	if err := s.Auth.ConfirmPIN(ctx, owner, "pin", pin); err != nil {
		return api.BankAccount{}, err
	}

	id, now := uuid.New(), s.Clock.Now()
	account := BankAccount{
		ID:                     id,
		BusinessID:             owner.BusinessID,
		HolderName:             holderName,
		EncryptedAccountNumber: s.Cipher.encryptNumber(id, number),
		AccountLast4:           number[len(number)-visibleDigitCount:],
		IFSC:                   ifsc,
		Status:                 api.VerificationStatusVerifying,
		NextAttemptAt:          &now,
		CreatedAt:              now,
	}
	if err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.insertAccount(tx, account, number) }); err != nil {
		return api.BankAccount{}, err
	}
	s.publishAccount(account)
	s.TriggerSubmitJob()
	s.Notices.TriggerDelivery()
	return account.ToAPI(), nil
}

func (s *Service) insertAccount(tx *gorm.DB, account BankAccount, number string) error {
	// The lock makes the duplicate and limit checks hold under parallel requests.
	if _, err := business.Lock(tx, account.BusinessID); err != nil {
		return err
	}
	linked, err := findLinkedAccounts(tx, account.BusinessID)
	if err != nil {
		return err
	}
	duplicate, err := s.findDuplicate(linked, account.IFSC, number)
	switch {
	case err != nil:
		return err
	case duplicate == nil && len(linked) >= MaxAccounts:
		return apperror.New(api.ErrorCodeLimitReached, fmt.Sprintf("a business can link at most %d bank accounts", MaxAccounts))
	case duplicate != nil && duplicate.Status != api.VerificationStatusFailed:
		return apperror.NewFieldError("accountNumber", api.FieldErrorCodeAccountAlreadyAdded)
	case duplicate != nil:
		// A failed account is replaced, typically to correct the holder's name.
		if _, err := s.unlinkAccount(tx, account.BusinessID, duplicate.ID); err != nil {
			return err
		}
	}
	if err := tx.Create(&account).Error; err != nil {
		return fmt.Errorf("insert bank account: %w", err)
	}
	return s.Notices.QueueOwnerNotice(tx, account.BusinessID,
		fmt.Sprintf("Bank account ending %s was added to your Bohni account.", account.AccountLast4))
}

func (s *Service) findDuplicate(linked []BankAccount, ifsc, number string) (*BankAccount, error) {
	for _, account := range linked {
		linkedNumber, err := s.Cipher.DecryptNumber(account)
		if err != nil {
			return nil, err
		}
		if account.IFSC == ifsc && linkedNumber == number {
			return &account, nil
		}
	}
	return nil, nil
}

// ListAccounts returns the linked accounts of businessID, newest first.
func (s *Service) ListAccounts(ctx context.Context, businessID uuid.UUID) (api.BankAccountList, error) {
	accounts, err := findLinkedAccounts(s.DB.WithContext(ctx), businessID)
	if err != nil {
		return api.BankAccountList{}, err
	}
	page := database.MapPage(database.Page[BankAccount]{Items: accounts}, BankAccount.ToAPI)
	return api.BankAccountList{Items: page.Items}, nil
}

// RemoveAccount unlinks an account. Its open withdrawals still complete.
func (s *Service) RemoveAccount(ctx context.Context, businessID, id uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err := s.unlinkAccount(tx, businessID, id)
		if err != nil {
			return err
		}
		return s.Notices.QueueOwnerNotice(tx, businessID,
			fmt.Sprintf("Bank account ending %s was removed from your Bohni account.", account.AccountLast4))
	})
	if err != nil {
		return err
	}
	s.Notices.TriggerDelivery()
	return nil
}

// FindLinked returns the account with id, or not_found unless it is linked to businessID.
func FindLinked(db *gorm.DB, businessID, id uuid.UUID) (BankAccount, error) {
	return findAccount(selectLinked(db, businessID), id)
}

// FindNewestVerified returns the verified account that was linked to businessID last.
func FindNewestVerified(db *gorm.DB, businessID uuid.UUID) (BankAccount, error) {
	verified := selectLinked(db, businessID).Where("status = ?", api.VerificationStatusVerified).Order("created_at DESC")
	return database.TakeRow[BankAccount](verified, fmt.Errorf("business %s has no verified bank account", businessID))
}

func selectLinked(db *gorm.DB, businessID uuid.UUID) *gorm.DB {
	return db.Where("business_id = ? AND removed_at IS NULL", businessID)
}

func findLinkedAccounts(db *gorm.DB, businessID uuid.UUID) ([]BankAccount, error) {
	var accounts []BankAccount
	if err := selectLinked(db, businessID).Order("created_at DESC, id DESC").Find(&accounts).Error; err != nil {
		return nil, fmt.Errorf("list bank accounts: %w", err)
	}
	return accounts, nil
}

func (s *Service) unlinkAccount(tx *gorm.DB, businessID, id uuid.UUID) (BankAccount, error) {
	var account BankAccount
	result := selectLinked(tx, businessID).Model(&account).Clauses(clause.Returning{}).
		Where("id = ?", id).
		Updates(map[string]any{"removed_at": s.Clock.Now(), "next_attempt_at": nil})
	if result.Error != nil {
		return BankAccount{}, fmt.Errorf("remove bank account %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return BankAccount{}, errNotFound
	}
	return account, nil
}

func (s *Service) publishAccount(account BankAccount) {
	s.Publisher.Publish(live.Event{
		BusinessID: account.BusinessID, Audience: live.OwnerOnly, Type: live.BankAccountUpdated, Data: account.ToAPI(),
	})
}
